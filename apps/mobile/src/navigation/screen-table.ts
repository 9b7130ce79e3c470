import type { ComponentType } from 'react';
import type { Permission } from '@salon/core/access/permissions';

export interface ScreenEntry {
  /** For the browser's tab. */
  title: string;
  /** Under /app/, with `:name` for a param. Other params go in the query string. */
  path: string;
  /** `() => SomeScreen`, so that its code runs on first use, or `lazyScreen(…)` for a heavy one. */
  component: () => ComponentType<never>;
  /** Without it, the screen does not exist for that role. */
  permission?: Permission;
  /** Shown beside a hub screen in the drawer: a component that renders a `CountBadge`. */
  badge?: ComponentType;
}

/** The screens of one area. Params are strings, since on the desk they live in the URL. */
export type ScreenTable<Params> = Record<keyof Params, ScreenEntry>;
