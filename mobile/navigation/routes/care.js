import { SLIDE_UP_OPTIONS } from './options';
import { CarePlanScreen } from '../../screens/care/CarePlanScreen';
import { CarePlanEditorScreen } from '../../screens/care/staff/CarePlanEditorScreen';
import { CarePlanSettingsScreen } from '../../screens/care/staff/CarePlanSettingsScreen';
import { FollowUpNotesScreen } from '../../screens/care/staff/FollowUpNotesScreen';
import { PatientScreen } from '../../screens/care/staff/PatientScreen';
import { PatientsScreen } from '../../screens/care/staff/PatientsScreen';

export const CARE_ROUTES = [
  // { profileId }
  { name: 'CarePlan', component: CarePlanScreen },
  { name: 'Patients', component: PatientsScreen },
  // { patientId }
  { name: 'Patient', component: PatientScreen },
  // { patientId }
  { name: 'CarePlanEditor', component: CarePlanEditorScreen },
  // { patient }
  { name: 'CarePlanSettings', component: CarePlanSettingsScreen, options: SLIDE_UP_OPTIONS },
  // { patient, followUp? }; without followUp it records a check-in.
  { name: 'FollowUpNotes', component: FollowUpNotesScreen, options: SLIDE_UP_OPTIONS },
];
