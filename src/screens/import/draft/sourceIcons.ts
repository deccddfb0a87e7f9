import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';

export const SOURCE_ICONS = { camera: Camera, photos: Images, pdf: FileText };
