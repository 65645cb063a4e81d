import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { paramsFrom } from '../navigation/filterParams';
import { dashboardSiteChosen } from '../store/session';

/**
 * The ways into the screens that several areas lead to, from any tab or any screen above them. The functions are
 * stable, so memoised rows can take them.
 */
export function useNavigateTo() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return useMemo(() => {
    // A tab stays mounted, so `visit` tells it to start afresh with these filters.
    const toTab = (screen) => (filters) =>
      navigation.navigate('Tabs', { screen, params: { ...paramsFrom(filters), visit: nanoid() } }, { pop: true });
    const dispenser = (id) => navigation.navigate('DispenserDetail', { id });

    function site(chosen) {
      dispatch(dashboardSiteChosen(chosen));
      navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
    }

    return {
      alerts: (filters) => navigation.navigate('Alerts', paramsFrom(filters)),
      allSites: (filters) => navigation.navigate('AllSites', paramsFrom(filters)),
      site,
      dispenser,
      subjectOf: ({ dispenserId, siteId, siteName }) =>
        dispenserId ? dispenser(dispenserId) : site({ id: siteId, name: siteName }),
      dispensers: toTab('Dispensers'),
      refusedSales: (siteId, date) => navigation.navigate('RefusedSales', { id: siteId, date }),
      settings: () => navigation.navigate('Settings'),
      transaction: (id) => navigation.navigate('TransactionDetail', { id }),
      transactions: toTab('Transactions'),
    };
  }, [navigation, dispatch]);
}
