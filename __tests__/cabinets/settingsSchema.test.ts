import openapi from '../../server/openapi.json';
import { createClimateFormat } from '../../src/cabinets/climateFormat';
import { createSettingsSchema, getSettingsValues } from '../../src/cabinets/settingsSchema';
import { getFormatters } from '../../src/hooks/useFormatters';
import { createCabinet } from '../support/factories';

const { Targets, CabinetUpdate } = openapi.components.schemas;
const { name: nameProperty, ...alertProperties } = CabinetUpdate.properties;
const fahrenheitFormat = createClimateFormat(getFormatters('en'), 'F');
const schema = createSettingsSchema(fahrenheitFormat);

test.each(Object.entries({ ...Targets.properties, ...alertProperties }))(
  '%s has the limits of the API',
  (fieldName, { minimum, maximum }) => {
    const { minValue, maxValue } = schema.shape[fieldName];
    expect([minValue, maxValue]).toEqual([minimum, maximum]);
  },
);

test('the name has the length limit of the API', () => {
  expect(schema.shape.name.maxLength).toBe(nameProperty.maxLength);
});

test.each([{ tempAlertMin: 21 }, { humAlertMax: 62 }])('refuses equal limits: %j', (changes) => {
  expect(schema.safeParse(getSettingsValues(createCabinet(changes))).success).toBe(false);
});

test('every 0.1 °F step from 50 to 77 is valid and reads back as typed', () => {
  const { parseInput, formatValue } = fahrenheitFormat.temperature;
  for (let tenths = 500; tenths <= 770; tenths += 1) {
    const text = (tenths / 10).toFixed(1);
    expect(formatValue(schema.shape.targetTempC.parse(parseInput(text)))).toBe(text);
  }
});

test('a German decimal comma is parsed', () => {
  expect(createClimateFormat(getFormatters('de'), 'C').temperature.parseInput('18,5')).toBe(18.5);
});

test('a step in Fahrenheit moves to the next whole degree', () => {
  const { stepValue, formatInput } = fahrenheitFormat.temperature;
  expect(formatInput(stepValue(18, 1))).toBe('65');
  expect(formatInput(stepValue(stepValue(18, -1), -1))).toBe('63');
});
