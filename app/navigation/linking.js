// Each screen's address. Filters go in the query string.

const leftOut = () => undefined;
const tab = (path) => ({ path, stringify: { visit: leftOut } });
const withoutEmail = (path) => ({ path, stringify: { email: leftOut, passwordSet: leftOut } });

const SIGNED_OUT_SCREENS = {
  SignIn: withoutEmail('sign-in'),
  ForgotPassword: withoutEmail('forgot-password'),
  EnterCode: withoutEmail('code'),
};

export const linking = {
  prefixes: ['fuelpumpmonitoring://'],
  config: {
    // Puts the tabs under a screen that is opened by its address, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      ...SIGNED_OUT_SCREENS,
      Tabs: {
        screens: {
          Dashboard: '',
          Dispensers: tab('dispensers'),
          Transactions: tab('transactions'),
          Map: 'map',
          Reports: 'reports',
        },
      },
      AllSites: 'sites',
      RefusedSales: 'sites/:id/refused-sales',
      DispenserDetail: 'dispensers/:id',
      TransactionDetail: 'transactions/:id',
      Alerts: 'alerts',
      ReportDetail: 'reports/:id',
      Settings: 'settings',
      PasswordEditor: 'settings/password',
      SitesAdmin: 'admin/sites',
      SiteDetail: 'admin/sites/:id',
      SiteEditor: 'admin/edit-site/:id?',
      DispenserEditor: 'admin/sites/:siteId/edit-dispenser/:id?',
      UsersAdmin: 'admin/users',
      UserEditor: 'admin/edit-user/:id?',
      AuditLog: 'admin/audit',
    },
  },
};
