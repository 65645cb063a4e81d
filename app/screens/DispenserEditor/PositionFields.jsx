import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { coordinates } from '../../../validation/forms';
import { Button } from '../../components/common/Button';
import { CardHeading } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { PinMap } from '../../components/forecourt/PinMap';
import { CoordinateFields } from '../../components/forms/CoordinateFields';
import { Field } from '../../components/forms/Field';
import { CORNER } from '../../constants/layout';
import { devicePosition } from '../../services/devicePosition';
import { isInside, regionAround } from '../../utils/geo';

const PROBLEMS = { denied: 'Location is not allowed.', unavailable: 'Your position could not be found.' };
const PIN = { id: 'position', icon: 'map-pin', tone: 'green', label: 'The dispenser’s position' };

export function PositionFields({ form, site }) {
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const position = coordinates.safeParse({ lat, lng }).data;
  const [finding, setFinding] = useState({});

  // The view follows the pin only when it leaves, so a pin stays under the finger that placed it.
  const [region, setRegion] = useState(() => regionAround([position ?? site].filter((point) => point.lat !== null)));
  if (position && !isInside(position, region)) setRegion(regionAround([position]));

  function place(point) {
    for (const name of ['lat', 'lng']) form.setValue(name, point[name].toFixed(6), { shouldDirty: true });
    form.clearErrors(['lat', 'lng']);
  }

  async function locate() {
    setFinding({ busy: true });
    const { point, problem } = await devicePosition();
    setFinding({ problem });
    if (!point) return;
    place(point);
    setRegion(regionAround([point]));
  }

  return (
    <>
      <CardHeading title="Position" />
      <Field label="Tap to place the pin">
        <View style={styles.window}>
          <PinMap region={region} pins={position ? [{ ...PIN, ...position }] : []} onPlace={place} />
        </View>
      </Field>
      {finding.problem && (
        <Notice tone="amber" message={`${PROBLEMS[finding.problem]} Place the pin by hand, or type the coordinates.`} />
      )}
      <Button kind="tinted" icon="crosshair" title="Use my position" busy={finding.busy} onPress={locate} />
      <CoordinateFields form={form} />
    </>
  );
}

const styles = StyleSheet.create({ window: { height: 220, overflow: 'hidden', borderRadius: CORNER.card } });
