import { ConsultationScreen } from '../../screens/consultations/chat/ConsultationScreen';
import { ConsultationListScreen } from '../../screens/consultations/ConsultationListScreen';
import { NewConsultationScreen } from '../../screens/consultations/NewConsultationScreen';

export const CONSULTATION_ROUTES = [
  { name: 'Consultations', component: ConsultationListScreen },
  // { profileId }
  { name: 'NewConsultation', component: NewConsultationScreen },
  // { consultationId }
  { name: 'Consultation', component: ConsultationScreen },
];
