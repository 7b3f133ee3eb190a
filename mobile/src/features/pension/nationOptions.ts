import { NATION_LABELS, NATIONS } from '@locumfolio/domain';

export const NATION_OPTIONS = NATIONS.map(nation => ({ value: nation, label: NATION_LABELS[nation] }));
