import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { Row } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { Spinner } from '../../components/screen/LoadStates';
import { DetailScreen } from '../../components/screen/Screen';
import { LiveScroller } from '../../components/screen/Scroller';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { shareReportFile } from '../../services/reportFile';
import { selectCredentials } from '../../store/credentials';
import { endpoints } from '../../store/endpoints';
import { coverageOf, originOf, REPORT_STATES, REPORT_TYPES } from './kinds';
import { Summary } from './Summary';

const WAITING_REFRESH_MS = 1000;

function DownloadButton({ report }) {
  const credentials = useSelector(selectCredentials);
  const [step, setStep] = useState('idle');

  function download() {
    setStep('busy');
    shareReportFile(report, credentials).then(
      () => setStep('idle'),
      () => setStep('failed'),
    );
  }

  return (
    <>
      {step === 'failed' && <Notice message="Couldn’t download the file. Check your connection, then try again." />}
      <Button title="Download CSV" icon="download" busy={step === 'busy'} onPress={download} />
    </>
  );
}

export function ReportDetail({ route }) {
  const [waiting, setWaiting] = useState(true);
  const live = useLiveQuery(
    endpoints.report,
    { id: route.params.id },
    { everyMs: waiting ? WAITING_REFRESH_MS : undefined },
  );
  if (waiting && ['ready', 'failed'].includes(live.data?.state)) setWaiting(false);

  return (
    <DetailScreen title={REPORT_TYPES[live.data?.type]?.word ?? 'Report'} live={live}>
      <LiveScroller live={live}>
        {(report) => (
          <>
            <Row spread wrap>
              <Text type="medium">{coverageOf(report)}</Text>
              <Chip {...REPORT_STATES[report.state]} />
              <Text type="caption" tone="muted">
                {originOf(report)}
              </Text>
            </Row>
            {waiting && <Spinner label="Generating the report" />}
            {report.state === 'failed' && <Notice message="This report failed. Go back and generate it again." />}
            {report.state === 'ready' && (
              <Summary report={report}>
                <DownloadButton report={report} />
              </Summary>
            )}
          </>
        )}
      </LiveScroller>
    </DetailScreen>
  );
}
