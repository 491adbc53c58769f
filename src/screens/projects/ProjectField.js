import {useState} from 'react';
import {PENDING_LABEL, SearchSheet, SheetField} from '../../components';
import {useProjectNameLookup, useProjectNamesQuery} from '../../services/api/projects';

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
