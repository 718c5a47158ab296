import Banner from './Banner';

const AccuracyBanner = () => (
  <Banner
    tone="muted"
    icon="sparkles-outline"
    message="AI results may contain errors — verify important details"
  />
);

export default AccuracyBanner;
