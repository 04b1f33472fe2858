import { changeRoomType, createRoom, getRoomType, resolveRoom, ROOM_TYPES } from './roomTypes';

test.each([
  ['store', 1, 20],
  ['office', 2, 20],
  ['ventilatedHome', 2, 20],
  ['bedroom', 3, 20],
  ['livingRoom', 3, 20],
  ['kitchen', 4, 22],
  ['bathroom', 4, 22],
  ['indoorPool', 5, 28],
])('%s has humidity class %d and a default of %d °C', (id, humidityClass, defaultTempC) => {
  expect(getRoomType(id)).toEqual({ id, humidityClass, defaultTempC });
});

test('lists eight room types', () => {
  expect(ROOM_TYPES).toHaveLength(8);
});

test('changing the type sets its default temperature', () => {
  expect(changeRoomType(createRoom('bedroom'), 'indoorPool')).toEqual({
    typeId: 'indoorPool',
    tempC: 28,
    isTempEntered: false,
  });
});

test('changing the type keeps an entered temperature', () => {
  expect(changeRoomType({ typeId: 'bedroom', tempC: 20, isTempEntered: true }, 'bathroom').tempC).toBe(20);
});

test('resolves a room to its class, temperature and measured humidity', () => {
  expect(resolveRoom({ typeId: 'kitchen', tempC: 19, isTempEntered: true, measuredRh: 0.55 })).toEqual({
    humidityClass: 4,
    tempC: 19,
    measuredRh: 0.55,
  });
});
