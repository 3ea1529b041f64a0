export const getBatteryLevelAsync = async () => 0.5;
