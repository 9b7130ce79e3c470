import { DefaultTheme, NavigationContainer, type PathConfigMap } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { colors } from '@/constants/theme';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors['accent-deep'] },
};

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) =>
    [options?.title, 'Salon POS'].filter(Boolean).join(' · '),
};

interface NavigationRootProps {
  paths: PathConfigMap<Record<string, object | undefined>>;
  children: ReactNode;
}

/** Ties a navigator to the desk's URLs, which sit under /app/ because the API owns the root. */
export function NavigationRoot({ paths, children }: NavigationRootProps): ReactElement {
  return (
    <NavigationContainer
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}
      linking={{ prefixes: [], config: { path: 'app', screens: paths } }}
    >
      {children}
    </NavigationContainer>
  );
}
