import { periodSchema, type Period } from '../api/common.schema';

export const periodLabels: Record<Period, string> = {
  today: 'Today',
  '7d': '7 days',
  '30d': '30 days',
  '90d': '90 days',
};

export const periodOptions = periodSchema.options.map(value => ({
  value,
  label: periodLabels[value],
}));
