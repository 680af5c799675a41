export interface StartShortcut {
  title: string;
  url: string;
}

export const START_WIDGET_NAME = 'StartEpisodeWidget';
