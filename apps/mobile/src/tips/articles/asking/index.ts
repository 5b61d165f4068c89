import { afterTheDate } from './afterTheDate';
import { firstDateSafety } from './firstDateSafety';
import { makingTheAsk } from './makingTheAsk';
import { planningAFirstDate } from './planningAFirstDate';
import { takingANo } from './takingANo';

export const asking = [makingTheAsk, planningAFirstDate, firstDateSafety, takingANo, afterTheDate];
