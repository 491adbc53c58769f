import {useMemberNameLookup} from '../../services/api/directory';
import {MemberSheet} from '../sheets/MemberSheet';
import {SheetField} from './SheetField';

export function MemberField(props) {
  return <SheetField Sheet={MemberSheet} getText={useMemberNameLookup()} {...props} />;
}
