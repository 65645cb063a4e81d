import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { Card } from '../../components/common/Card';
import { axisFromZero, ChartFrame } from '../../components/common/ChartFrame';
import { KeyValueList } from '../../components/common/KeyValueList';
import { ProgressRow } from '../../components/common/ProgressRow';
import { SEVERITIES } from '../../constants/labels';
import { formatMoney, formatNumber, formatVolume } from '../../utils/figures';
import { formatDay, formatDuration } from '../../utils/times';
import { joinWithDots } from '../../utils/words';
import { SiteTotals, SummaryWarnings } from './SiteTotals';

const MAX_BARS = 31;

function DaysChart({ days }) {
  const data = days.map(({ date, volume }) => ({ date, volume: Number(volume) }));
  const plot = {
    data,
    xKey: 'date',
    yKey: 'volume',
    formatXLabel: formatDay,
    yDomain: axisFromZero(data.map(({ volume }) => volume)),
  };
  return (
    <ChartFrame accessible role="img" aria-label="Litres sold on each day. The CSV file has the figures.">
      {(frame) =>
        days.length > MAX_BARS ? (
          <LineChart {...frame} {...plot} area showDots={false} labelStrategy="skip" />
        ) : (
          <BarChart {...frame} {...plot} barWidthRatio={Math.min(0.7, days.length * 0.2)} />
        )
      }
    </ChartFrame>
  );
}

// For each type: its totals, and its chart with a title.
const VIEWS = {
  sales_summary: ({ sales, volume, amounts, days }) => ({
    totals: {
      Sales: formatNumber(sales),
      Volume: formatVolume(volume),
      ...Object.fromEntries(
        amounts.flatMap(({ currency, amount, gatewayAmount }) => [
          [`Amount in ${currency}`, formatMoney(amount, currency)],
          [`Pumps charged in ${currency}`, formatMoney(gatewayAmount, currency)],
        ]),
      ),
    },
    title: 'Litres by day',
    chart: <DaysChart days={days} />,
  }),

  dispenser_uptime: ({ dispensers, uptime, offlineSeconds, unwatchedSeconds, lowest }) => ({
    totals: {
      Uptime: uptime ? `${uptime}%` : 'No time to measure',
      Dispensers: formatNumber(dispensers),
      'Time offline, in all': formatDuration(offlineSeconds),
      ...(unwatchedSeconds > 0 && { 'Not watched (server off), left out': formatDuration(unwatchedSeconds) }),
    },
    title: 'Lowest uptime',
    chart:
      lowest.length > 0 &&
      lowest.map((row, index) => (
        <ProgressRow
          key={index}
          name={joinWithDots(row.name, row.siteName)}
          value={`${row.uptime}%`}
          share={row.uptime / 100}
        />
      )),
  }),

  alert_summary: ({ alerts, codes, ...bySeverity }) => ({
    totals: {
      Alerts: formatNumber(alerts),
      ...Object.fromEntries(
        Object.entries(SEVERITIES).map(([severity, { word }]) => [word, formatNumber(bySeverity[severity])]),
      ),
    },
    title: 'Commonest alerts',
    chart:
      codes.length > 0 &&
      codes.map(({ code, severity, count }, index) => (
        <ProgressRow
          key={index}
          name={joinWithDots(code, SEVERITIES[severity].word)}
          value={formatNumber(count)}
          share={count / codes[0].count}
          tone={SEVERITIES[severity].tone}
        />
      )),
  }),
};

/** `children` stand before the list of sites, which can be long. */
export function Summary({ report, children }) {
  const { sites = [] } = report.summary;
  const { totals, title, chart } = VIEWS[report.type](report.summary);
  return (
    <>
      <SummaryWarnings sites={sites} />
      <Card title="Totals">
        <KeyValueList values={totals} />
      </Card>
      {chart && <Card title={title}>{chart}</Card>}
      {children}
      {sites.length > 0 && <SiteTotals sites={sites} />}
    </>
  );
}
