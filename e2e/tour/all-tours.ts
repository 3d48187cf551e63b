import { firstRunTour } from './first-run';
import { packetTour } from './packet';
import { paymentsTour } from './payments';
import { settingsTour } from './settings';
import { statementTour } from './statement';
import { tenanciesTour } from './tenancies';
import { unitsTour } from './units';

export const TOURS = [
  firstRunTour,
  paymentsTour,
  tenanciesTour,
  unitsTour,
  statementTour,
  packetTour,
  settingsTour,
];
