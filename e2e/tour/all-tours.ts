import { packetTour, statementTour } from './files';
import { firstRunTour } from './first-run';
import { paymentsTour, tenanciesTour } from './rent';
import { settingsTour } from './settings';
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
