import { Platform } from 'react-native';

import { Banner } from '~/components/Banner';
import { refreshWeather, requestLocationPermission } from '~/features/weather/refreshWeather';
import { useWeatherState } from '~/features/weather/useWeatherState';
import { isLocationOff } from '~/features/weather/weatherState';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';
import { showNotice } from '~/state/runtime';

const FAILURE_MESSAGES = {
  unavailable:
    Platform.OS === 'ios' ? 'weather.problems.unavailableOnIos' : 'weather.problems.unavailable',
  saveFailed: 'weather.problems.saveFailed',
} as const;

/** States why there is no current reading, with the action that resolves it. */
export function WeatherProblemBanner() {
  const runtime = useRuntime();
  const state = useWeatherState();
  const { permission, status } = state;

  const reportFailure = () =>
    showNotice(runtime, { message: getText('weather.problems.actionFailed') });
  const openSettingsAction = {
    label: getText('common.openSettings'),
    onPress: () => runtime.services.linkSource.openSystemSettings().catch(reportFailure),
  };
  const requestAction = {
    label: getText('weather.turnOnLocation'),
    onPress: () => requestLocationPermission(runtime).catch(reportFailure),
  };
  const retryAction = { label: getText('common.tryAgain'), onPress: () => refreshWeather(runtime) };

  if (isLocationOff(state)) {
    const isDenied = permission === 'denied';
    return (
      <Banner
        tone="primary"
        icon="location"
        title={getText('weather.statuses.locationOff')}
        message={getText(isDenied ? 'weather.problems.denied' : 'weather.problems.undetermined')}
        actions={[isDenied ? openSettingsAction : requestAction]}
      />
    );
  }
  if (status === 'idle') return null;
  if (status === 'refreshing') {
    return <Banner tone="neutral" icon="time" message={getText('weather.checking')} />;
  }
  return (
    <Banner
      title={getText(`weather.statuses.${status}`)}
      message={getText(FAILURE_MESSAGES[status])}
      actions={status === 'unavailable' ? [retryAction, openSettingsAction] : [retryAction]}
    />
  );
}
