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

const PROBLEMS = {
  denied: 'Location is not allowed.',
  approximate: 'Your position is only approximate. Allow precise location and try again outdoors.',
  unavailable: 'Your position could not be found.',
};
const PIN = { id: 'position', icon: 'map-pin', tone: 'green', label: 'The dispenser’s position' };

const asTyped = (degrees) => degrees.toFixed(6);

export function PositionFields({ form, site }) {
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const position = coordinates.safeParse({ lat, lng }).data;
  const [finding, setFinding] = useState({});

  // The view goes to a position that was typed or found, but stays put under the finger that placed one.
  const [view, setView] = useState({ lat, lng, focus: [position ?? site].filter((point) => point.lat !== null) });
  if (position && (lat !== view.lat || lng !== view.lng) && `${lat} ${lng}` !== view.tapped) {
    setView({ lat, lng, focus: [position] });
  }

  function fillIn(point) {
    for (const name of ['lat', 'lng']) form.setValue(name, asTyped(point[name]), { shouldDirty: true });
    form.clearErrors(['lat', 'lng']);
  }

  function place(point) {
    setView({ ...view, lat, lng, tapped: `${asTyped(point.lat)} ${asTyped(point.lng)}` });
    fillIn(point);
  }

  async function locate() {
    setFinding({ busy: true });
    const { point, problem } = await devicePosition();
    setFinding({ problem });
    if (point) fillIn(point);
  }

  return (
    <>
      <CardHeading title="Position" />
      <Field label="Tap to place the pin">
        <View style={styles.window}>
          <PinMap focus={view.focus} pins={position ? [{ ...PIN, ...position }] : []} onPlace={place} />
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

const styles = StyleSheet.create({ window: { height: 260, overflow: 'hidden', borderRadius: CORNER.card } });
