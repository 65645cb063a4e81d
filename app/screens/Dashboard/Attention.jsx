import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ChipLink, ChipLinks } from '../../components/common/ChipLink';
import { Icon, TintedIcon } from '../../components/common/Icon';
import { Column, Row } from '../../components/common/Layout';
import { Tappable } from '../../components/common/Tappable';
import { Text } from '../../components/common/Text';
import { TimeAgo } from '../../components/forecourt/TimeAgo';
import { CORNER, GAP } from '../../constants/layout';
import { usePalette } from '../../context/Appearance';
import { useLargeText } from '../../hooks/useLargeText';
import { joinWithCommas, joinWithDots } from '../../utils/words';
import { knownReasons, reasonInShort, REASONS } from './reasons';

function WorstProblem({ problem, headline, onPress }) {
  const { icon, tone } = REASONS[problem.kind];
  const { count, kind, message, since, dispenserName, siteName } = problem;
  return (
    <Tappable testID="problem" onPress={onPress} style={[styles.line, { backgroundColor: usePalette()[tone].tint }]}>
      <TintedIcon name={icon} tone={tone} filled />
      <Column fill>
        <Text type="strong" tone={tone}>
          {headline}
        </Text>
        <Text type="caption" numberOfLines={useLargeText() ? 4 : 2}>
          {count > 1 && (since ? 'Latest: ' : 'Among them: ')}
          <Text type="label">{joinWithCommas(dispenserName, siteName)}</Text>
          {message && ` · ${message}`}
          {!message && since && (
            <>
              {' '}
              · {kind === 'silent' ? 'went silent' : 'last seen'} <TimeAgo time={since} />
            </>
          )}
        </Text>
      </Column>
      <Icon name="chevron-right" tone={tone} />
    </Tappable>
  );
}

/** An old reading cannot vouch for the present, so it never says that all is clear. */
function NoProblem({ allClear, notes, fresh }) {
  const clear = allClear && fresh;
  const verdict = fresh ? 'Nothing urgent' : 'Nothing urgent at the last update';
  return (
    <Row testID="no-problem" style={styles.calm}>
      <Icon name={clear ? 'check-circle' : 'info'} tone={clear ? 'green' : 'muted'} size={16} />
      <Text type="label" tone={clear ? 'green' : 'muted'}>
        {clear ? 'All clear' : joinWithDots(verdict, ...knownReasons(notes).slice(0, 2).map(reasonInShort))}
      </Text>
    </Row>
  );
}

const headlineOf = ({ kind, count }) => (REASONS[kind].headline ?? REASONS[kind].short)(count);

/** The worst current problem, and a chip for each other kind. A critical alert at another site is never left out. */
export const Attention = memo(function Attention({ problem, otherProblems, elsewhere, onOpen, ...calm }) {
  const problems = knownReasons([problem, ...otherProblems]);
  const elsewhereLeads = elsewhere && problem?.kind !== 'critical';
  const worst = elsewhereLeads ? null : problems.shift();
  const elsewhereWords = elsewhere && `${reasonInShort(elsewhere)} elsewhere`;
  const openElsewhere = () => onOpen({ ...elsewhere, kind: 'elsewhere' });
  if (!worst && !elsewhere) return <NoProblem {...calm} />;

  return (
    <Column>
      {worst ? (
        <WorstProblem problem={worst} headline={headlineOf(worst)} onPress={() => onOpen(worst)} />
      ) : (
        <WorstProblem problem={elsewhere} headline={elsewhereWords} onPress={openElsewhere} />
      )}
      <ChipLinks testID="other-problems">
        {worst && elsewhere && <ChipLink {...REASONS.critical} word={elsewhereWords} onPress={openElsewhere} />}
        {problems.map((other) => (
          <ChipLink
            key={other.kind}
            {...REASONS[other.kind]}
            word={reasonInShort(other)}
            onPress={() => onOpen(other)}
          />
        ))}
      </ChipLinks>
    </Column>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.medium,
    paddingHorizontal: GAP.medium,
    paddingVertical: 10,
    borderRadius: CORNER.card,
  },
  calm: { paddingHorizontal: GAP.tight },
});
