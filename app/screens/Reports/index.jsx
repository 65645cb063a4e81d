import { useState } from 'react';
import { CardHeading } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { Column } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { Text } from '../../components/common/Text';
import { Pager } from '../../components/screen/Pager';
import { TabScreen } from '../../components/screen/Screen';
import { LiveList } from '../../components/screen/Scroller';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { endpoints } from '../../store/endpoints';
import { coverageOf, originOf, REPORT_STATES, REPORT_TYPES } from './kinds';
import { ReportRequest } from './ReportRequest';

export function Reports({ navigation }) {
  const [page, setPage] = useState(1);
  const live = useLiveQuery(endpoints.reports, { page });
  const open = ({ id }) => navigation.navigate('ReportDetail', { id });

  return (
    <TabScreen title="Reports" subtitle="Totals, a chart and a CSV file" live={live}>
      <LiveList
        live={live}
        header={
          <Column gap="large">
            <ReportRequest onCreated={open} />
            <CardHeading title="Past reports" />
          </Column>
        }
        row={(report) => (
          <ListRow
            testID="report-row"
            icon={REPORT_TYPES[report.type].icon}
            title={REPORT_TYPES[report.type].word}
            subtitle={coverageOf(report)}
            aside={<Chip {...REPORT_STATES[report.state]} />}
            onPress={() => open(report)}
          >
            <Text type="caption" tone="muted">
              {originOf(report)}
            </Text>
          </ListRow>
        )}
        empty={<EmptyState icon="file-text" title="No reports yet" advice="Generate one above." />}
        footer={<Pager page={page} total={live.data?.total} onChange={setPage} />}
      />
    </TabScreen>
  );
}
