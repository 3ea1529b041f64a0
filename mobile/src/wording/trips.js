export const CATEGORIES = {
  business: { label: 'Business', icon: 'briefcase' },
  personal: { label: 'Personal', icon: 'account' },
  school: { label: 'School', icon: 'school' },
  uncategorized: { label: 'Uncategorized', icon: 'tag-outline' },
};

export const CATEGORY_CHOICES = Object.entries(CATEGORIES).map(([value, { label }]) => ({
  value,
  label,
}));
