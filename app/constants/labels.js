// The word, icon and tone for each value that the server sends.
export const STATUSES = {
  fueling: { word: 'Fueling', icon: 'droplet', tone: 'green' },
  idle: { word: 'Idle', icon: 'pause-circle', tone: 'blue' },
  offline: { word: 'Offline', icon: 'wifi-off', tone: 'grey' },
  locked: { word: 'Locked', icon: 'lock', tone: 'amber' },
  alert: { word: 'Alert', icon: 'alert-triangle', tone: 'red' },
};

export const SEVERITIES = {
  critical: { word: 'Critical', icon: 'alert-octagon', tone: 'red' },
  warning: { word: 'Warning', icon: 'alert-triangle', tone: 'amber' },
  info: { word: 'Info', icon: 'info', tone: 'blue' },
};

export const UNCLEARED_FAULT = { word: 'Fault not cleared', icon: 'tool', tone: 'red' };

export const ROLES = { operator: { word: 'Operator' }, admin: { word: 'Administrator' } };
