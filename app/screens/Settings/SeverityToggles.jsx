import { useState } from 'react';
import { Card } from '../../components/common/Card';
import { SendFailure } from '../../components/forms/SendFailure';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { SEVERITIES } from '../../constants/labels';
import { endpoints } from '../../store/endpoints';
import { DeliveryNote } from './DeliveryNote';
import { MailToggle } from './MailToggle';
import { PermissionNotice } from './PermissionNotice';

export function SeverityToggles({ saved }) {
  const [save, { error }] = endpoints.savePreferences.useMutation();
  const [sending, setSending] = useState(null);
  const shown = sending ?? saved;

  async function toggle(severity, on) {
    const alertPrefs = { ...shown, [severity]: on };
    setSending(alertPrefs);
    await save({ alertPrefs });
    setSending((latest) => (latest === alertPrefs ? null : latest));
  }

  return (
    <Card title="Notifications">
      <PermissionNotice />
      {Object.entries(SEVERITIES).map(([severity, { word, icon, tone }]) => (
        <SwitchRow
          key={severity}
          icon={icon}
          tone={tone}
          label={`${word} alerts`}
          hint={severity === 'critical' && 'Also silent gateways and offline pumps.'}
          value={shown[severity]}
          onValueChange={(on) => toggle(severity, on)}
        />
      ))}
      <SendFailure error={error} />
      <DeliveryNote />
      <MailToggle />
    </Card>
  );
}
