import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Column, Row } from '../../components/common/Layout';
import { Tappable } from '../../components/common/Tappable';
import { Text } from '../../components/common/Text';
import { GAP, TOUCH_SIZE } from '../../constants/layout';
import { usePalette } from '../../context/Appearance';
import { useServerNow } from '../../hooks/useServerNow';
import { formatCharged, formatMoney, formatVolume, pluralize } from '../../utils/figures';
import { formatClock, wallTime } from '../../utils/times';
import { Change } from './Change';
import { DayNotes } from './DayNotes';
import { knownReasons } from './reasons';
import { VolumeByHour } from './VolumeByHour';

function PastDayBand({ dateLabel, onToday }) {
  return (
    <View style={[styles.band, { backgroundColor: usePalette().blue.tint }]}>
      <Row spread wrap style={styles.close}>
        <Row style={styles.date}>
          <Icon name="calendar" tone="blue" size={16} />
          <Text type="strong" tone="blue" role="heading" aria-level={2}>
            {dateLabel}
          </Text>
        </Row>
        {onToday && (
          <Tappable onPress={onToday}>
            <Text type="label" tone="blue">
              Back to today
            </Text>
          </Tappable>
        )}
      </Row>
    </View>
  );
}

function TodayHeading({ site, siteCount }) {
  const now = useServerNow();
  return (
    <Row spread wrap>
      <Text type="strong" role="heading" aria-level={2}>
        Today
      </Text>
      <Text type="caption" tone="muted">
        {site ? `${formatClock(wallTime(now, site.utcOffset))} at ${site.name}` : pluralize(siteCount, 'site')}
      </Text>
    </Row>
  );
}

const Totals = memo(function Totals({ totals: { volume, sales, amounts }, change, trend, isToday, onPress }) {
  return (
    <Tappable testID="day-total" accessibilityHint="Opens these sales" onPress={onPress}>
      <Row spread wrap style={styles.close}>
        <Text type="title">{formatVolume(volume)}</Text>
        <Change change={change} trend={trend} against={isToday ? 'last week' : 'week before'} />
      </Row>
      <Row spread wrap style={[styles.close, styles.tops]}>
        <Column style={styles.amounts}>
          {amounts.map((money) => (
            <Text key={money.currency} type="caption" tone="muted">
              <Text type="medium">{formatMoney(money.amount, money.currency)}</Text>
              {formatCharged(money) && ` · ${formatCharged(money)}`}
            </Text>
          ))}
        </Column>
        <Row style={styles.link}>
          <Text type="label" tone="green">
            {sales || !isToday ? pluralize(sales, 'sale') : 'No sales yet'}
          </Text>
          <Icon name="chevron-right" tone="green" size={14} />
        </Row>
      </Row>
    </Tappable>
  );
});

/** The day's total and its curve against the week before. `dateLabel` names the day if it is not today. */
export function DayCard({ reading, dateLabel, links, onToday }) {
  const {
    totals,
    change,
    trend,
    siteCount,
    problem,
    otherProblems,
    notes,
    dates,
    hourly,
    partialHours,
    likeForLike,
    peakHour,
  } = reading;
  const site = siteCount === 1 ? reading.sites[0] : null;
  return (
    <Card testID="totals" style={styles.card}>
      {dateLabel ? (
        <PastDayBand dateLabel={dateLabel} onToday={onToday} />
      ) : (
        <TodayHeading site={site} siteCount={siteCount} />
      )}
      <Column>
        <Totals {...{ totals, change, trend }} isToday={!dateLabel} onPress={links.openSales} />
        <DayNotes reasons={knownReasons([problem, ...otherProblems, ...notes])} site={site} onOpen={links.openReason} />
      </Column>
      {hourly && (
        // A picked hour belongs to its day.
        <VolumeByHour
          key={dates.join()}
          {...{ hourly, partialHours, likeForLike, peakHour, dateLabel }}
          volume={totals.volume}
          onOpen={links.openSales}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.tight, paddingVertical: GAP.medium, overflow: 'hidden' },
  band: {
    marginTop: -GAP.medium,
    marginHorizontal: -GAP.gutter,
    marginBottom: GAP.tight,
    paddingHorizontal: GAP.gutter,
  },
  date: { minHeight: TOUCH_SIZE },
  close: { rowGap: 0 },
  tops: { alignItems: 'flex-start' },
  amounts: { flexShrink: 1 },
  link: { columnGap: 0, minHeight: 21 },
});
