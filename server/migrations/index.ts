import * as initial from './001-initial.js';

export const MIGRATIONS = [{ name: '001-initial', ...initial }];
