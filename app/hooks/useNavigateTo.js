import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useMemo } from 'react';

/** The ways into the screens that several areas lead to. The functions are stable, so memoised rows can take them. */
export function useNavigateTo() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      alerts: (filters = {}) => navigation.navigate('Alerts', filters),
      dispenser: (id) => navigation.navigate('DispenserDetail', { id }),
      dispensers: (filters) => navigation.navigate('Dispensers', { ...filters, visit: nanoid() }),
      settings: () => navigation.navigate('Settings'),
      transaction: (id) => navigation.navigate('TransactionDetail', { id }),
    }),
    [navigation],
  );
}
