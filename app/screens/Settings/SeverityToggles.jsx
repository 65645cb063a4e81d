import { useState } from 'react';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { SendFailure } from '../../components/forms/SendFailure';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { SEVERITIES } from '../../constants/labels';
import { endpoints } from '../../store/endpoints';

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
      {Object.entries(SEVERITIES).map(([severity, { word, icon, tone }]) => (
        <SwitchRow
          key={severity}
          icon={icon}
          tone={tone}
          label={`${word} alerts`}
          value={shown[severity]}
          onValueChange={(on) => toggle(severity, on)}
        />
      ))}
      <SendFailure error={error} />
      <Text type="caption" tone="muted">
        Alerts arrive only while the app is on screen, and those that you missed arrive when you return. The bell’s
        badge works even if notifications are not allowed.
      </Text>
    </Card>
  );
}
