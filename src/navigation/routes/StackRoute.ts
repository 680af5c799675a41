import type { ComponentType } from 'react';

type RouteName = keyof ReactNavigation.RootParamList;

export type StackRoute = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<{ route: { params: ReactNavigation.RootParamList[Name] } }>;
    /** `sheet` rises from the bottom, and `none` never animates. The default slides sideways. */
    transition?: 'sheet' | 'none';
  };
}[RouteName];
