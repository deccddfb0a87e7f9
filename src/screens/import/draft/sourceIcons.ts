import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { FileText } from '../../../components/rowIcons';

export const SOURCE_ICONS = { camera: Camera, photos: Images, pdf: FileText };
