import {useState} from 'react';
import {useProjectNameLookup, useProjectNamesQuery} from '../../services/api/projects';
import {SearchSheet} from '../sheets/SearchSheet';
import {PENDING_LABEL} from '../SyncMarker';
import {SheetField} from './SheetField';

function ProjectSheet(props) {
  const [search, setSearch] = useState('');
  const projects = useProjectNamesQuery({search, isOpen: true});
  const options = projects.data?.map(project => ({
    value: project.id,
    label: project.name,
    description: project.isPending ? PENDING_LABEL : undefined,
  }));
  return (
    <SearchSheet
      {...props}
      optionsQuery={{...projects, data: options}}
      search={search}
      onSearch={setSearch}
    />
  );
}

/** Holds `projectId`, and offers the projects that are not done. Takes the props of SheetField. */
export function ProjectField(props) {
  return (
    <SheetField
      name="projectId"
      label="Project"
      Sheet={ProjectSheet}
      getText={useProjectNameLookup()}
      {...props}
    />
  );
}
