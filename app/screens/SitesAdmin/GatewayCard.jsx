import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card } from '../../components/common/Card';
import { KeyValueList } from '../../components/common/KeyValueList';
import { ListRow } from '../../components/common/ListRow';
import { OneTimeSecret } from '../../components/common/OneTimeSecret';
import { TimeAgo } from '../../components/forecourt/TimeAgo';
import { ConfirmButton } from '../../components/forms/ConfirmButton';
import { endpoints } from '../../store/endpoints';

const ISSUE = { title: 'Issue gateway key' };
const REPLACE = {
  title: 'Replace gateway key',
  tone: 'amber',
  warning: 'The present key stops working at once. The site will be offline until its gateway has the new one.',
};

export function GatewayCard({ site: { id, hasGatewayKey, lastGatewayAt } }) {
  const navigation = useNavigation();
  const [issued, setIssued] = useState(null);
  return (
    <Card title="Gateway">
      <KeyValueList values={{ 'Last called': lastGatewayAt ? <TimeAgo time={lastGatewayAt} /> : 'Never' }} />
      {issued && <OneTimeSecret label="Gateway key" value={issued.key} advice="Put it in the site’s gateway now." />}
      <ConfirmButton
        {...(hasGatewayKey || issued ? REPLACE : ISSUE)}
        icon="key"
        endpoint={endpoints.issueGatewayKey}
        body={{ id }}
        onDone={setIssued}
      />
      <ListRow
        icon="x-circle"
        tone="amber"
        title="Refused sales"
        subtitle="Sales left out of the totals, and why"
        onPress={() => navigation.navigate('RefusedSales', { id })}
      />
    </Card>
  );
}
