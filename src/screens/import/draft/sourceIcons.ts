import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { FileText } from '../../../components/singlePathIcons';

export const SOURCE_ICONS = { camera: Camera, photos: Images, pdf: FileText };
