/** Every module: its name in permissions, its title and icon, its section in Browse, and its first screen. */
export const MODULES = [
  {name: 'tickets', title: 'Tickets', icon: 'lifebuoy', section: 'Customers', route: 'Tickets'},
  {
    name: 'tasks',
    title: 'Tasks',
    icon: 'checkbox-marked-circle-outline',
    section: 'Work',
    route: 'Tasks',
  },
];

export function listPermittedModules(hasPermission) {
  return MODULES.filter(module => hasPermission(`${module.name}:view`));
}
