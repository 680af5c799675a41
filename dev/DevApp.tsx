import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { App } from '~/App';

import { createDevServices } from './createDevServices';
import { emulateFontScale } from './preview/emulateFontScale';
import { parseLaunchOptions, SCENARIOS } from './scenarios/launchOptions';

const isBrowser = Platform.OS === 'web';
const initialQuery = isBrowser ? window.location.search : '';
if (isBrowser) emulateFontScale(Number(new URLSearchParams(initialQuery).get('fontScale') ?? 1));

/** Takes its scenario from the query string in the browser, and from the dev menu on a phone. */
export function DevApp() {
  const [query, setQuery] = useState(initialQuery);
  const services = useMemo(() => {
    const devServices = createDevServices(parseLaunchOptions(query));
    // benchmarks/measureScreens.ts times the launch from here, which leaves out seeding.
    performance.mark('services-created');
    return devServices;
  }, [query]);

  useEffect(() => {
    if (isBrowser) return;
    void registerDevMenuItems([
      { name: 'Stored diary', callback: () => setQuery(''), shouldCollapse: true },
      ...Object.keys(SCENARIOS).map((name) => ({
        name: `Scenario: ${name}`,
        callback: () => setQuery(`scenario=${name}`),
        shouldCollapse: true,
      })),
    ]);
  }, []);

  return <App key={query} services={services} />;
}
