import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Pills } from '../../components/common/Pills';
import { themeChosen } from '../../store/device';
import { endpoints } from '../../store/endpoints';

const THEMES = {
  light: { word: 'Light', icon: 'sun' },
  dark: { word: 'Dark', icon: 'moon' },
  system: { word: 'System', icon: 'smartphone' },
};

export function AppearanceCard() {
  const dispatch = useDispatch();
  const chosen = useSelector((state) => state.device.theme);
  const [save, { isError }] = endpoints.savePreferences.useMutation();

  function choose(theme) {
    dispatch(themeChosen(theme));
    save({ theme });
  }

  return (
    <Card title="Appearance">
      <Pills label="Appearance" options={THEMES} value={chosen} onChange={choose} />
      {isError && (
        <Notice
          tone="amber"
          message="Kept on this phone, but not saved to your account."
          onRetry={() => choose(chosen)}
        />
      )}
    </Card>
  );
}
