import { PersonLimits } from '../../guards/person-limits';
import { perContext } from '../../lib/context';

export const personLimits = perContext(() => new PersonLimits());
