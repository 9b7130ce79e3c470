import { DueBackScreen } from '@/screens/rebooking/due-back-screen';
import type { ScreenTable } from '../screen-table';

export type RebookingParams = {
  DueBack: undefined;
};

export const rebookingScreens: ScreenTable<RebookingParams> = {
  DueBack: {
    title: 'Due back',
    path: 'due-back',
    component: () => DueBackScreen,
  },
};
