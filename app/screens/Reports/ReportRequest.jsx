import { useState } from 'react';
import { reportForm } from '../../../validation/forms';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Pills } from '../../components/common/Pills';
import { SiteFilter } from '../../components/forecourt/SiteFilter';
import { DateField } from '../../components/forms/DateField';
import { FieldPair } from '../../components/forms/FieldPair';
import { SendFailure } from '../../components/forms/SendFailure';
import { useAction } from '../../hooks/useAction';
import { ONCE, useLiveQuery } from '../../hooks/useLiveQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { endpoints } from '../../store/endpoints';
import { dateOf, wallTime } from '../../utils/times';
import { periodsAt, REPORT_TYPES } from './kinds';

/** Today at the chosen sites. Where they differ it is the phone's date, if any of them shares it. */
function useSitesToday(site) {
  const phoneDate = dateOf(wallTime(useServerNow()));
  const sites = useLiveQuery(endpoints.sites, { includeArchived: true }, ONCE).data?.items ?? [];
  const dates = sites.filter(({ id }) => !site || id === site.id).map(({ date }) => date);
  return dates.length === 0 || dates.includes(phoneDate) ? phoneDate : dates[0];
}

export function ReportRequest({ onCreated }) {
  const [type, setType] = useState('sales_summary');
  const [site, setSite] = useState(null);
  const [days, setDays] = useState({});
  const today = useSitesToday(site);
  const create = useAction(endpoints.createReport, onCreated);

  const body = { type, siteId: site?.id, from: today, to: today, ...days };
  const periods = periodsAt(today);
  const period = Object.keys(periods).find((name) => periods[name].from === body.from && periods[name].to === body.to);
  const issues = reportForm.safeParse(body).error?.issues ?? [];
  const dateProps = (name) => ({
    value: body[name],
    error: issues.find(({ path }) => path[0] === name)?.message,
    onChange: (date) => setDays({ ...days, [name]: date }),
  });

  return (
    <Card title="New report" aside={<SiteFilter includeArchived value={site} onChange={setSite} />}>
      <Pills label="Report type" options={REPORT_TYPES} value={type} onChange={setType} />
      <Pills
        label="Period"
        options={periods}
        value={period}
        onChange={(name) => setDays({ from: periods[name].from, to: periods[name].to })}
      />
      <FieldPair>
        <DateField label="From" {...dateProps('from')} />
        <DateField label="To" {...dateProps('to')} />
      </FieldPair>
      <SendFailure error={create.error} />
      <Button
        title="Generate report"
        busy={create.busy}
        disabled={issues.length > 0}
        onPress={() => create.run(body)}
      />
    </Card>
  );
}
