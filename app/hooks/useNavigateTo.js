import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { paramsFrom } from '../navigation/filterParams';

/** The ways into the screens that several areas lead to. The functions are stable, so memoised rows can take them. */
export function useNavigateTo() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      alerts: (filters) => navigation.navigate('Alerts', paramsFrom(filters)),
      dispenser: (id) => navigation.navigate('DispenserDetail', { id }),
      dispensers: (filters) => navigation.navigate('Dispensers', { ...paramsFrom(filters), visit: nanoid() }),
      refusedSales: (siteId, date) => navigation.navigate('RefusedSales', { id: siteId, date }),
      settings: () => navigation.navigate('Settings'),
      transaction: (id) => navigation.navigate('TransactionDetail', { id }),
      transactions: (filters) => navigation.navigate('Transactions', paramsFrom(filters)),
    }),
    [navigation],
  );
}
