import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { paramsFrom } from '../navigation/filterParams';

/**
 * The ways into the screens that several areas lead to, from any tab or any screen above them. The functions are
 * stable, so memoised rows can take them.
 */
export function useNavigateTo() {
  const navigation = useNavigation();
  return useMemo(() => {
    // A tab stays mounted, so `visit` tells it to start afresh with these filters.
    const toTab = (screen) => (filters) =>
      navigation.navigate('Tabs', { screen, params: { ...paramsFrom(filters), visit: nanoid() } }, { pop: true });
    return {
      alerts: (filters) => navigation.navigate('Alerts', paramsFrom(filters)),
      dashboard: () => navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true }),
      dispenser: (id) => navigation.navigate('DispenserDetail', { id }),
      dispensers: toTab('Dispensers'),
      refusedSales: (siteId, date) => navigation.navigate('RefusedSales', { id: siteId, date }),
      settings: () => navigation.navigate('Settings'),
      transaction: (id) => navigation.navigate('TransactionDetail', { id }),
      transactions: toTab('Transactions'),
    };
  }, [navigation]);
}
