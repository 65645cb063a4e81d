// Actions that more than one slice answers, or that the API layer raises.
import { createAction } from '@reduxjs/toolkit';

export const restored = createAction('restored');
export const sessionEnded = createAction('sessionEnded');
export const offlineChanged = createAction('offlineChanged');
