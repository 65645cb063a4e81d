import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { notifier } from '../../services/notifier';

const MISSING = 'Notification permission is missing, so alerts show only on the bell.';
const MESSAGES = {
  askable: MISSING,
  blocked: `${MISSING} Allow it in the ${notifier.openSettings ? 'phone’s' : 'browser’s site'} settings.`,
  insecure: `${MISSING} Browsers give it only to an https:// address.`,
  unsupported: `${MISSING} On an iPhone, add this page to the home screen and open it from there.`,
};

/** Says when notifications cannot be shown, and offers the way to allow them. */
export function PermissionNotice() {
  const foreground = useSelector((state) => state.activity.foreground);
  const [permission, setPermission] = useState('granted');

  // Read again on coming back from the system's settings.
  useEffect(() => {
    if (foreground) notifier.permission().then(setPermission);
  }, [foreground]);

  async function ask() {
    await notifier.askPermission();
    setPermission(await notifier.permission());
  }

  if (permission === 'granted') return null;
  return (
    <>
      <Notice icon="bell-off" tone="amber" message={MESSAGES[permission]} />
      {permission === 'askable' && <Button kind="tinted" icon="bell" title="Allow notifications" onPress={ask} />}
      {permission === 'blocked' && notifier.openSettings && (
        <Button kind="tinted" icon="external-link" title="Open phone settings" onPress={notifier.openSettings} />
      )}
    </>
  );
}
