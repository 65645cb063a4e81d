import { StyleSheet } from 'react-native';
import { Row } from '../../components/common/Layout';
import { SiteFilter } from '../../components/forecourt/SiteFilter';
import { Filter } from '../../components/forms/Filter';
import { endpoints } from '../../store/endpoints';
import { DaysFilter } from './DaysFilter';

const dispenserOption = ({ id, name, siteName }) => ({ id, name, detail: siteName });
const gradeOption = (grade) => ({ id: grade, name: grade });

export function SaleFilters({ filters, onChange }) {
  const atSite = { siteId: filters.site?.id };
  return (
    <Row wrap style={styles.close}>
      <SiteFilter value={filters.site} onChange={(site) => onChange({ site, dispenser: null })} />
      <Filter
        label="Dispenser"
        everything="All dispensers"
        endpoint={endpoints.dispensers}
        args={atSite}
        toOption={dispenserOption}
        value={filters.dispenser}
        onChange={(dispenser) => onChange({ dispenser })}
      />
      <Filter
        label="Grade"
        everything="All grades"
        endpoint={endpoints.grades}
        args={atSite}
        toOption={gradeOption}
        value={filters.grade}
        onChange={(grade) => onChange({ grade })}
      />
      <DaysFilter value={filters.days} onChange={(days) => onChange({ days })} />
    </Row>
  );
}

const styles = StyleSheet.create({ close: { columnGap: 6, rowGap: 0 } });
