export * from './incomeTax';
export * from './mileageAllowance';
export * from './taxRates';
