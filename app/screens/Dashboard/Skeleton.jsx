import { View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Column, Row } from '../../components/common/Layout';
import { STATUSES } from '../../constants/labels';
import { CORNER } from '../../constants/layout';
import { usePalette } from '../../context/Appearance';

function Block({ width = '100%', height = 14, corner = 'panel' }) {
  return <View style={{ width, height, borderRadius: CORNER[corner], backgroundColor: usePalette().control }} />;
}

/** The Dashboard's outline, shown until its first reading comes. */
export function Skeleton() {
  return (
    <Column gap="medium" accessible role="progressbar" aria-label="Loading the Dashboard">
      <Block width="30%" height={18} />
      <Card>
        <Row spread>
          {Object.keys(STATUSES).map((status) => (
            <Column key={status} fill gap="small" style={{ alignItems: 'center' }}>
              <Block width={28} height={24} />
              <Block width={44} />
            </Column>
          ))}
        </Row>
        <Block height={6} />
      </Card>
      <Card>
        <Block width="30%" height={20} />
        <Block width="55%" height={32} />
        <Block height={148} />
        <Block height={56} />
      </Card>
    </Column>
  );
}
