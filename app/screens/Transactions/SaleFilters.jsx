import { StyleSheet } from 'react-native';
import { Row } from '../../components/common/Layout';
import { SiteFilter } from '../../components/forecourt/SiteFilter';
import { Filter } from '../../components/forms/Filter';
import { endpoints } from '../../store/endpoints';
import { DaysFilter } from './DaysFilter';
import { KindFilter } from './KindFilter';

const dispenserOption = ({ id, name, siteName }) => ({ id, name, detail: siteName });
const gradeOption = (grade) => ({ id: grade, name: grade });

export function SaleFilters({ filters, onChange }) {
  const atSite = { siteId: filters.site?.id };
  return (
    <Row wrap style={styles.close}>
      <SiteFilter includeArchived value={filters.site} onChange={(site) => onChange({ site, dispenser: null })} />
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
        value={filters.grade && gradeOption(filters.grade)}
        onChange={(grade) => onChange({ grade: grade?.id })}
      />
      <DaysFilter value={filters} onChange={onChange} />
      <KindFilter status={filters.status} flag={filters.flag} onChange={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({ close: { columnGap: 6, rowGap: 0 } });
