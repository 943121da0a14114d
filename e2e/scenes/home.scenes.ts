import { defineScenes } from '../support/defineScenes';

defineScenes('home', {
  populated: {},
  empty: { household: 'empty' },
  coparenting: { household: 'coparenting' },
  stress: { household: 'stress' },
  loading: { databaseFault: 'slowReads' },
  error: { databaseFault: 'failedReads' },
});
