import { CommonActions } from '@react-navigation/native';
import { useAppNavigation, type ScreenParams } from '@/navigation/params';

type Exit = <Name extends 'Receipt' | 'Signature' | 'Invoice'>(
  name: Name,
  params: ScreenParams[Name],
) => void;

/** Puts one screen in place of all those of its invoice, so that Back leads to where checkout began. */
export function useTillExit(): Exit {
  const navigation = useAppNavigation();
  return (name, params) =>
    navigation.dispatch((state) => {
      const before = state.routes.filter(
        (route) => (route.params as { invoiceId?: string })?.invoiceId !== params.invoiceId,
      );
      return CommonActions.reset({
        index: before.length,
        routes: [...before, { name, params }],
      } as never);
    });
}
