import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';

export const sourceIcons = { camera: Camera, photos: Images, pdf: FileText };
