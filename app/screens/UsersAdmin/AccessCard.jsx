import { useState } from 'react';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { OneTimeSecret } from '../../components/common/OneTimeSecret';
import { ConfirmButton } from '../../components/forms/ConfirmButton';
import { endpoints } from '../../store/endpoints';
import { formatMoment, wallTime } from '../../utils/times';

const DISABLE = {
  title: 'Disable user',
  icon: 'user-x',
  tone: 'red',
  warning: 'They will be signed out at once, and can’t sign in until you enable them.',
};
const ENABLE = { title: 'Enable user', icon: 'user-check' };

export function Code({ label, issued: { code, expiresAt }, email }) {
  return (
    <OneTimeSecret
      label={label}
      value={code}
      advice={`Pass it to ${email}, who enters it under “I have a code”. It works once, until ${formatMoment(wallTime(expiresAt))}.`}
    />
  );
}

export function AccessCard({ user }) {
  const [{ id, email, disabled }, setUser] = useState(user);
  const [issued, setIssued] = useState(null);
  return (
    <Card title="Access" aside={disabled && <Chip word="Disabled" />}>
      {issued && <Code label="Reset code" issued={issued} email={email} />}
      <ConfirmButton
        title="Issue reset code"
        icon="key"
        endpoint={endpoints.issueCode}
        body={{ id }}
        onDone={setIssued}
      />
      <ConfirmButton
        {...(disabled ? ENABLE : DISABLE)}
        endpoint={endpoints.saveUser}
        body={{ id, disabled: !disabled }}
        onDone={setUser}
      />
    </Card>
  );
}
