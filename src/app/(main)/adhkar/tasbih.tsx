export { TasbihScreen as default } from '@/components/adhkar/tasbih/TasbihScreen';
