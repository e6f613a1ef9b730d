export { StatsOverview as default } from '@/components/stats/StatsOverview';
