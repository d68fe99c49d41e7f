import { createRequiredContext } from '../createRequiredContext';
import type { PlatformServices } from './platformServices';

export const [PlatformServicesContext, usePlatformServices] =
  createRequiredContext<PlatformServices>('PlatformServicesContext');
