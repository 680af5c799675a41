import type { WeatherSample } from '~/domain/records/weatherSample';
import { loadWeatherSummary } from '~/features/weather/loadWeatherSummary';
import { createFormatter } from '~/i18n/createFormatter';
import { updatePreferences } from '~/state/preferences';

import { GB_LOCALE } from '../../../dev/fakes/createFakeServices';
import { createTestRuntime } from '../../support/createTestDevice';
import { buildWeatherSample, OTHER_LOCATION } from '../../support/weatherBuilders';

const formatter = createFormatter(GB_LOCALE);
const latest = buildWeatherSample('2027-03-17T09:30:00+01:00', 1014, {
  humidityPct: 68,
  windKmh: 14,
});

function loadSummary(...weatherSamples: WeatherSample[]) {
  return loadWeatherSummary(createTestRuntime({ records: { weatherSamples } }), formatter);
}

it('describes the latest reading and its trend', () => {
  expect(
    loadSummary(buildWeatherSample('2027-03-17T06:30:00+01:00', 1015.2), latest),
  ).toMatchObject({
    time: '09:30',
    readout: {
      pressure: '1014',
      trend: { text: 'Falling 1.2 in 3 hours' },
      humidity: '68%',
      wind: '14 km/h',
    },
  });
});

it('derives no trend from another location', () => {
  const earlier = buildWeatherSample('2027-03-17T06:30:00+01:00', 920, {
    location: OTHER_LOCATION,
  });

  expect(loadSummary(earlier, latest)).toMatchObject({ readout: { trend: null } });
});

it('dates a reading from an earlier day', () => {
  expect(loadSummary(buildWeatherSample('2027-03-02T22:00:00+01:00', 1010))).toMatchObject({
    time: '2 Mar, 22:00',
  });
});

it('ignores a reading from the future', () => {
  expect(loadSummary(buildWeatherSample('2027-03-17T15:00:00+01:00', 990), latest)).toMatchObject({
    time: '09:30',
  });
});

it('selects the latest reading by instant after westward travel', () => {
  const earlier = buildWeatherSample('2027-03-17T16:00:00+09:00', 990);

  expect(loadSummary(earlier, latest)).toMatchObject({ time: '09:30' });
});

it('adds inHg and uses mph for imperial units', () => {
  const runtime = createTestRuntime({ records: { weatherSamples: [latest] } });
  updatePreferences(runtime.diary, { units: 'imperial' });

  expect(loadWeatherSummary(runtime, formatter)).toMatchObject({
    readout: { pressure: '1014', imperialPressure: '29.94 inHg', wind: '9 mph' },
  });
});
