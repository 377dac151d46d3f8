import { useServices } from '@/src/infrastructure/vault/ServicesContext';

import { photoIntakeOf } from '../../application/PhotoIntake';
import { useRefreshReports } from './useRefreshReports';

export const usePhotoIntake = () => photoIntakeOf(useServices(), useRefreshReports());
